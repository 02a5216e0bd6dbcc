"""Input and result files, in one directory per job."""

import errno
import shutil
import uuid
from contextlib import suppress
from pathlib import Path

from studio.job import JOB_ID_PATTERN

INPUT_FILENAME = "input.jpg"
RESULT_FILENAME = "result.jpg"
DIRECTORY_MODE = 0o700


class JobFiles:
    def __init__(self, data_directory: Path) -> None:
        data_directory.mkdir(mode=DIRECTORY_MODE, parents=True, exist_ok=True)
        self._data_directory = data_directory

    def write_input(self, job_id: str, content: bytes) -> None:
        directory = self._get_directory(job_id)
        directory.mkdir(mode=DIRECTORY_MODE, exist_ok=True)
        _write_atomically(directory / INPUT_FILENAME, content)

    def read_input(self, job_id: str) -> bytes:
        return (self._get_directory(job_id) / INPUT_FILENAME).read_bytes()

    def delete_input(self, job_id: str) -> None:
        (self._get_directory(job_id) / INPUT_FILENAME).unlink(missing_ok=True)

    def write_result(self, job_id: str, content: bytes) -> None:
        """Raise `FileNotFoundError` if the job's directory was deleted; never recreate it."""
        _write_atomically(self._get_directory(job_id) / RESULT_FILENAME, content)

    def read_result(self, job_id: str) -> bytes:
        return (self._get_directory(job_id) / RESULT_FILENAME).read_bytes()

    def delete_directory(self, job_id: str) -> None:
        """Delete the job's directory, retrying if another process modifies it concurrently."""
        directory = self._get_directory(job_id)
        while directory.exists():
            try:
                shutil.rmtree(directory)
            except OSError as error:
                if error.errno not in (errno.ENOENT, errno.ENOTEMPTY):
                    raise

    def get_modification_times(self) -> dict[str, float]:
        """Map each job id to its directory's mtime. Unrelated entries are ignored."""
        modification_times = {}
        for path in self._data_directory.iterdir():
            if JOB_ID_PATTERN.fullmatch(path.name) and path.is_dir():
                with suppress(FileNotFoundError):
                    modification_times[path.name] = path.stat().st_mtime
        return modification_times

    def get_free_bytes(self) -> int:
        return shutil.disk_usage(self._data_directory).free

    def _get_directory(self, job_id: str) -> Path:
        if not JOB_ID_PATTERN.fullmatch(job_id):
            raise ValueError(f"job_id {job_id!r} does not match {JOB_ID_PATTERN.pattern}")
        return self._data_directory / job_id


def _write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{uuid.uuid4().hex}.tmp")
    try:
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
