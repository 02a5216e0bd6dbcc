import { useState } from 'react';
import { validateBiodata, type Problem } from '../../biodata/validation';
import { validationFailed } from '../../store/formSlice';
import { useAppDispatch } from './appContext';
import { useBiodataGetter } from './BiodataScope';
import { getToday } from './today';

interface Validation {
  /** The blocking problems of the last check, for `ProblemsDialog`. */
  problems: Problem[];
  /** Shows every problem beside its field, and returns whether none of them is blocking. */
  checkBiodata(isBlocking?: (problem: Problem) => boolean): boolean;
  clearProblems(): void;
}

export function useValidation(): Validation {
  const dispatch = useAppDispatch();
  const getBiodata = useBiodataGetter();
  const [problems, setProblems] = useState<Problem[]>([]);

  function checkBiodata(isBlocking: (problem: Problem) => boolean = () => true): boolean {
    const biodata = getBiodata();
    const allProblems = validateBiodata(biodata, getToday());
    if (allProblems.length > 0) dispatch(validationFailed(biodata.id));
    const blockingProblems = allProblems.filter(isBlocking);
    setProblems(blockingProblems);
    return blockingProblems.length === 0;
  }

  return { problems, checkBiodata, clearProblems: () => setProblems([]) };
}
