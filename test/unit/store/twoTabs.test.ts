import { createField } from '../../../src/biodata/fields';
import {
  fieldAdded,
  fieldMoved,
  fieldRemoved,
  fieldVisibilityChanged,
  optionsChanged,
} from '../../../src/store/edits';
import { deleteBiodata } from '../../../src/store/library';
import { replacePhoto } from '../../../src/store/pictures';
import { editBiodata, flushEdits } from '../../../src/store/saving';
import { openApp } from './openApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let firstTab, secondTab, id;

beforeEach(async () => {
  firstTab = await openApp();
  id = await firstTab.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
  secondTab = await openApp(firstTab.disk);
});

/** Neither tab is notified of the other's write before its own. */
async function saveBothAndRestart() {
  await firstTab.dispatch(flushEdits());
  await secondTab.dispatch(flushEdits());
  return openApp(firstTab.disk);
}

test('edits to different fields are both kept', async () => {
  firstTab.typeText(id, 'income', '६ लाख');
  secondTab.typeText(id, 'birthPlace', 'वर्धा');
  const app = await saveBothAndRestart();
  expect([app.getField(id, 'income').value, app.getField(id, 'birthPlace').value]).toEqual(['६ लाख', 'वर्धा']);
});

test('different options are both kept', async () => {
  firstTab.dispatch(editBiodata(id, optionsChanged({ language: 'hi' })));
  secondTab.dispatch(editBiodata(id, optionsChanged({ headerImageId: 'pair' })));
  expect((await saveBothAndRestart()).getBiodata(id)).toMatchObject({
    language: 'hi',
    headerImageId: 'pair',
  });
});

test('typing in a field does not show it again after the other tab hid it', async () => {
  const fieldId = firstTab.getField(id, 'income').id;
  firstTab.dispatch(editBiodata(id, fieldVisibilityChanged({ fieldId, hidden: true })));
  secondTab.typeText(id, 'income', '६ लाख');
  expect((await saveBothAndRestart()).getField(id, 'income')).toMatchObject({ value: '६ लाख', hidden: true });
});

test('the later edit of the same field wins, whichever is saved last', async () => {
  secondTab.typeText(id, 'income', 'earlier');
  jest.advanceTimersByTime(10);
  firstTab.typeText(id, 'income', 'later');
  expect((await saveBothAndRestart()).getField(id, 'income').value).toBe('later');
});

test('a reordering and an added field are both kept', async () => {
  firstTab.dispatch(editBiodata(id, fieldMoved({ fieldId: firstTab.getField(id, 'phone').id, toIndex: 0 })));
  secondTab.dispatch(editBiodata(id, fieldAdded({ field: { ...createField('email'), id: 'added' } })));
  const { fields } = (await saveBothAndRestart()).getBiodata(id);
  expect(fields.slice(-3).map(({ key }) => key)).toEqual(['phone', 'address', 'email']);
});

test('text typed in a field survives its removal in the other tab', async () => {
  firstTab.typeText(id, 'income', '६ लाख');
  secondTab.dispatch(editBiodata(id, fieldRemoved(secondTab.getField(id, 'income').id)));
  expect((await saveBothAndRestart()).getField(id, 'income').value).toBe('६ लाख');
});

test("a stale tab's save keeps the other tab's new photo", async () => {
  await firstTab.dispatch(replacePhoto(id, Uint8Array.of(8), Uint8Array.of(9)));
  secondTab.typeText(id, 'income', '६ लाख');
  const app = await saveBothAndRestart();
  expect(app.disk.photos.get(app.getBiodata(id).photo.croppedUri)).toEqual(Uint8Array.of(9));
});

test("a notified tab shows the other tab's edit beside its own unsaved one", async () => {
  secondTab.typeText(id, 'birthPlace', 'वर्धा');
  firstTab.typeText(id, 'income', '६ लाख');
  await firstTab.dispatch(flushEdits());
  secondTab.notifyChange(`biodata/${id}`);
  await jest.advanceTimersByTimeAsync(0);
  expect([secondTab.getField(id, 'income').value, secondTab.getField(id, 'birthPlace').value]).toEqual([
    '६ लाख',
    'वर्धा',
  ]);
});

test('a notified tab drops a biodata that the other deleted', async () => {
  await firstTab.dispatch(deleteBiodata(id));
  secondTab.notifyChange(`biodata/${id}`);
  await jest.advanceTimersByTimeAsync(0);
  expect(secondTab.listBiodatas()).toEqual([]);
});
