import { Keyboard } from 'react-native';
import { sortBySection } from '../../biodata/fields';
import { nextFieldRequested } from '../../store/formSlice';
import { useAppDispatch } from '../shared/appContext';
import { useBiodataGetter } from '../shared/BiodataScope';

/** Returns a function that moves from `fieldId` to the next field that is not hidden, in any section. */
export function useNextFieldFocus(fieldId: string): () => void {
  const dispatch = useAppDispatch();
  const getBiodata = useBiodataGetter();
  return () => {
    const orderedFields = sortBySection(getBiodata().fields);
    const laterFields = orderedFields.slice(orderedFields.findIndex(({ id }) => id === fieldId) + 1);
    const nextField = laterFields.find(({ hidden }) => !hidden);
    if (nextField) dispatch(nextFieldRequested(nextField.id));
    else Keyboard.dismiss();
  };
}
