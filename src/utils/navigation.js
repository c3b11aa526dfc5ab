import { router } from 'expo-router';

import { ROUTES } from '@/constants/routes';

export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace(ROUTES.home);
}
