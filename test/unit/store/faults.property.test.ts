import * as fc from 'fast-check';
import { listPhotoUris } from '../../../src/biodata/photoUris';
import { fieldMoved } from '../../../src/store/edits';
import { deleteBiodata, duplicateBiodata } from '../../../src/store/library';
import { removePhoto, replaceHeaderImage, replacePhoto } from '../../../src/store/pictures';
import { editBiodata, flushEdits } from '../../../src/store/saving';
import { createDisk } from '../../support/memoryHost';
import { CROPPED_JPEG, openApp, ORIGINAL_JPEG } from './openApp';

jest.useFakeTimers();

/** Each operation gets a biodata id and a revision that is higher than any before it. */
const OPERATIONS = {
  create: (app, _id, revision) => app.addSavedBiodata(String(revision), { hasPhoto: revision % 2 === 0 }),
  type: (app, id, revision) => app.typeText(id, 'name', String(revision)),
  move: (app, id, revision) =>
    app.dispatch(
      editBiodata(id, fieldMoved({ fieldId: app.getField(id, 'height').id, toIndex: revision % 8 })),
    ),
  flush: (app) => app.dispatch(flushEdits()),
  suspend: (app) => app.suspendApp(),
  replacePhoto: (app, id) => app.dispatch(replacePhoto(id, ORIGINAL_JPEG, CROPPED_JPEG)),
  removePhoto: (app, id) => app.dispatch(removePhoto(id)),
  replaceHeaderImage: (app, id) =>
    app.dispatch(replaceHeaderImage(id, { bytes: ORIGINAL_JPEG, width: 1, height: 1 })),
  duplicate: (app, id) => app.dispatch(duplicateBiodata(app.getBiodata(id))),
  delete: (app, id) => app.dispatch(deleteBiodata(id)),
};

const scenarioArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS), 'type'), fc.nat()), {
  minLength: 8,
  maxLength: 12,
});

function getRevision(biodata) {
  return Number(biodata.fields.find(({ key }) => key === 'name').value);
}

/** Runs `scenario` with `fault` at write number `faultIndex`. Returns what the app had confirmed by the end. */
async function runScenario(scenario, fault = 'none', faultIndex = -1) {
  let writeCount = 0;
  const app = await openApp(createDisk(), () => (writeCount++ === faultIndex ? fault : 'none'));
  const deleteRequests = new Set();
  let operationCount = 0;

  for (const [name, selector] of scenario) {
    if (app.isKilled()) break;
    const biodatas = app.listBiodatas();
    const id = biodatas[selector % biodatas.length]?.id;
    if (id && name === 'delete') deleteRequests.add(id);
    await Promise.allSettled([OPERATIONS[id ? name : 'create'](app, id, ++operationCount)]);
    await app.disk.lock;
    jest.setSystemTime(Date.now() + 1);
  }
  await app.dispatch(flushEdits());
  jest.clearAllTimers();

  const { entries } = app.getState().biodatas;
  const confirmedSaves = Object.values(entries)
    .filter(({ isStored }) => isStored)
    .map(({ base }) => base);
  const confirmedDeletes = [...deleteRequests].filter((id) => !entries[id]);
  return { disk: app.disk, writeCount, operationCount, confirmedSaves, confirmedDeletes, deleteRequests };
}

async function expectNothingLost({ disk, confirmedSaves, confirmedDeletes, deleteRequests }) {
  const restarted = await openApp(disk);
  jest.clearAllTimers();
  expect(restarted.getState().biodatas.unreadable).toEqual({});
  for (const confirmed of confirmedSaves) {
    const found = restarted.getBiodata(confirmed.id);
    if (!found && deleteRequests.has(confirmed.id)) continue;
    // An unconfirmed later write may have completed, but nothing older than the confirmed save may appear.
    if (found.updatedAt > confirmed.updatedAt)
      expect(getRevision(found)).toBeGreaterThanOrEqual(getRevision(confirmed));
    else expect(found).toEqual(confirmed);
  }
  expect(confirmedDeletes.filter(restarted.getBiodata)).toEqual([]);
  expect([...disk.photos.keys()].sort()).toEqual(restarted.listBiodatas().flatMap(listPhotoUris).sort());
}

test.each(['fail', 'kill-before', 'kill-after'])(
  'with "%s" at each write in turn, a restart finds every confirmed save and exactly its photos',
  async (fault) => {
    let operationCount = 0;
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { writeCount } = await runScenario(scenario);
        for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
          const outcome = await runScenario(scenario, fault, faultIndex);
          operationCount += outcome.operationCount;
          await expectNothingLost(outcome);
        }
      }),
      { seed: 19561014, numRuns: 20 },
    );
    expect(operationCount).toBeGreaterThan(1_000);
  },
);
