import { replaceContent } from '../../../src/biodata/fields';
import { createStore } from '../../../src/store/createStore';
import { fieldChanged } from '../../../src/store/edits';
import { startBiodata } from '../../../src/store/library';
import { initializeStore } from '../../../src/store/loading';
import { replacePhoto } from '../../../src/store/pictures';
import { editBiodata, flushEdits } from '../../../src/store/saving';
import { selectBiodata, selectBiodatas } from '../../../src/store/selectors';
import { createMemoryHost } from '../../support/memoryHost';

export const ORIGINAL_JPEG = Uint8Array.of(0xff, 0xd8, 1);
export const CROPPED_JPEG = Uint8Array.of(0xff, 0xd8, 2);

/** Returns a store that has not loaded yet, with shortcuts for common gestures. */
export function createApp(memory = createMemoryHost()) {
  const { dispatch, getState, subscribe } = createStore(memory.host);
  const getBiodata = (id) => selectBiodata(getState(), id);
  const getField = (id, key) => getBiodata(id).fields.find((field) => field.key === key);

  function typeText(id, key, value) {
    dispatch(editBiodata(id, fieldChanged(replaceContent(getField(id, key), { value }))));
  }

  async function addSavedBiodata(name, { hasPhoto = false } = {}) {
    const id = dispatch(startBiodata());
    typeText(id, 'name', name);
    await dispatch(hasPhoto ? replacePhoto(id, ORIGINAL_JPEG, CROPPED_JPEG) : flushEdits());
    return id;
  }

  return {
    ...memory,
    dispatch,
    getState,
    subscribe,
    getBiodata,
    getField,
    typeText,
    addSavedBiodata,
    listBiodatas: () => selectBiodatas(getState()),
  };
}

/** Starts the app on `disk`, as after a restart or in another browser tab. */
export async function openApp(disk?, getFault?) {
  const app = createApp(createMemoryHost(disk, getFault));
  await app.dispatch(initializeStore());
  return app;
}
