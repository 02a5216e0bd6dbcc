import { createLazyRoute } from '../../../screens/app/createLazyRoute';

export default createLazyRoute(
  async () => (await import('../../../screens/biodataScreens')).ProofreadingList,
);
