import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';
import { fieldFocused } from '../../store/formSlice';
import { useScroller } from '../../ui/sortable/DragScrollView';
import { useAppDispatch, useAppSelector } from '../shared/appContext';

/** Lets a closing dialog release the focus, and the form's tab appear. */
const FOCUS_DELAY_MS = 350;

/** Scrolls to the row and focuses its input when the store requests `fieldId`. */
export function useFocusRequest(fieldId: string): {
  rowRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
} {
  const dispatch = useAppDispatch();
  const { scrollToView } = useScroller();
  const request = useAppSelector(({ form }) => (form.focusFieldId === fieldId ? form : null));
  const rowRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!request) return;
    function focusRow(): void {
      // A picker has no input, and the keyboard would cover it.
      if (inputRef.current) inputRef.current.focus();
      else Keyboard.dismiss();
      if (rowRef.current) scrollToView(rowRef.current);
      dispatch(fieldFocused());
    }
    if (request.isFocusImmediate) return focusRow();
    const timer = setTimeout(focusRow, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, request, scrollToView]);

  return { rowRef, inputRef };
}
