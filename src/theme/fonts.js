import Feather from '@expo/vector-icons/Feather';

export const FONT_ASSETS = {
  ...Feather.font,
  'Sora-ExtraBold': require('../../assets/fonts/Sora-ExtraBold.ttf'),
  'DMSans-Regular': require('../../assets/fonts/DMSans-Regular.ttf'),
  'DMSans-Bold': require('../../assets/fonts/DMSans-Bold.ttf'),
  'JetBrainsMonoNL-Medium': require('../../assets/fonts/JetBrainsMonoNL-Medium.ttf'),
};
