import { ROUTES } from '@/constants/routes';

// No external link may select a screen or supply its parameters.
export function redirectSystemPath() {
  return ROUTES.home;
}
