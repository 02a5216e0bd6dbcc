import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import { fieldFocused } from '../../store/formSlice';
import { useScroller } from '../../ui/sortable/DragScrollView';
import { useAppDispatch, useAppSelector } from '../shared/appContext';

/** Lets a closing dialog release the focus, and a screen transition end. */
const FOCUS_DELAY_MS = 350;

/** Scrolls to the row and focuses its input when the store requests `fieldId`. */
export function useFocusRequest(fieldId: string): {
  rowRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
} {
  const dispatch = useAppDispatch();
  const { scrollToView } = useScroller();
  const isRequested = useAppSelector((state) => state.form.focusFieldId === fieldId);
  const rowRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isRequested) return;
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      if (rowRef.current) scrollToView(rowRef.current);
      dispatch(fieldFocused());
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isRequested, scrollToView]);

  return { rowRef, inputRef };
}
