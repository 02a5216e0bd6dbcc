import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { createContext, useCallback, useContext, type ReactElement, type ReactNode } from 'react';
import type { EqualityFn } from 'react-redux';
import type { Biodata } from '../../biodata/model';
import type { Edit } from '../../store/edits';
import { editBiodata } from '../../store/saving';
import { selectBiodata } from '../../store/selectors';
import type { RootState } from '../../store/types';
import { LoadingOverlay } from '../../ui/Spinner';
import { useAppDispatch, useAppSelector, useAppStore } from './appContext';

const BiodataIdContext = createContext('');

/** Renders `children` only while the route's biodata exists, and otherwise returns to Home. */
export function BiodataScope({ children }: { children: ReactNode }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const exists = useAppSelector((state) => selectBiodata(state, id) !== undefined);
  const isLoading = useAppSelector((state) => state.biodatas.loadStatus === 'loading');

  useFocusEffect(
    useCallback(() => {
      if (!exists && !isLoading) router.dismissTo('/');
    }, [exists, isLoading]),
  );

  return exists ? <BiodataIdContext value={id}>{children}</BiodataIdContext> : <LoadingOverlay />;
}

function selectExistingBiodata(state: RootState, id: string): Biodata {
  const biodata = selectBiodata(state, id);
  if (!biodata) throw new Error('The biodata of this BiodataScope does not exist');
  return biodata;
}

export function useBiodataId(): string {
  return useContext(BiodataIdContext);
}

export function useBiodata<Selected>(
  select: (biodata: Biodata) => Selected,
  isEqual?: EqualityFn<Selected>,
): Selected {
  const id = useBiodataId();
  return useAppSelector((state) => select(selectExistingBiodata(state, id)), isEqual);
}

/** For event handlers, which need the latest biodata without rendering on each keystroke. */
export function useBiodataGetter(): () => Biodata {
  const id = useBiodataId();
  const store = useAppStore();
  return useCallback(() => selectExistingBiodata(store.getState(), id), [id, store]);
}

export function useEditDispatch(): (edit: Edit) => void {
  const id = useBiodataId();
  const dispatch = useAppDispatch();
  return useCallback((edit) => dispatch(editBiodata(id, edit)), [dispatch, id]);
}
