export { useIsOnline } from '@/components';
