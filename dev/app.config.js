import appJson from '../app.json' with { type: 'json' };

const { name, slug, description, version, scheme, userInterfaceStyle } = appJson.expo;

export default {
  name,
  slug,
  description,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web', 'ios', 'android'],
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};
