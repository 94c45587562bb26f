import { useCurrentUser } from '../../../hooks/useCurrentUser';

export const useIsEditor = () => useCurrentUser().role === 'editor';
