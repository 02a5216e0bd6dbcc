"""An API client that makes the same requests as the app."""

import httpx2
from attrs import frozen

from test.support.polling import wait_until


@frozen
class JobClient:
    http: httpx2.Client
    id: str
    token: str

    @property
    def path(self) -> str:
        return f"/studio/jobs/{self.id}"

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def upload_photo(self, content) -> httpx2.Response:
        return self.http.put(f"{self.path}/input", content=content, headers=self.headers)

    def get_status(self) -> httpx2.Response:
        return self.http.get(self.path, headers=self.headers)

    def get_result(self) -> httpx2.Response:
        return self.http.get(f"{self.path}/result", headers=self.headers)

    def delete_job(self) -> httpx2.Response:
        return self.http.delete(self.path, headers=self.headers)

    def wait_for_final_status(self, interval_seconds: float = 0.05) -> dict[str, str]:
        wait_until(lambda: self.get_status().json() != {"state": "processing"}, interval_seconds)
        return self.get_status().json()


def post_job(
    http: httpx2.Client, install_id: str = "install-1", idempotency_key: str | None = None
) -> httpx2.Response:
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return http.post("/studio/jobs", json={"installId": install_id}, headers=headers)


def create_job(http: httpx2.Client, install_id: str = "install-1") -> JobClient:
    body = post_job(http, install_id).raise_for_status().json()
    return JobClient(http, body["jobId"], body["token"])


def submit_job(http: httpx2.Client, photo: bytes, install_id: str = "install-1") -> JobClient:
    job = create_job(http, install_id)
    job.upload_photo(photo).raise_for_status()
    return job


def get_error(response: httpx2.Response) -> tuple[int, str]:
    return response.status_code, response.json()["errorCode"]


def create_http_client(port: int) -> httpx2.Client:
    return httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False)
