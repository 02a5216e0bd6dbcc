import { createLazyRoute } from '../screens/app/createLazyRoute';

export default createLazyRoute(() => import('../screens/paste/PasteReviewScreen'));
