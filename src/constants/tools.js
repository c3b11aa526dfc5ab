import { ROUTES } from './routes';

export const TOOLS = {
  qr: { icon: 'maximize', tone: 'brand', route: ROUTES.qrScan },
  url: { icon: 'link', tone: 'blue', route: ROUTES.urlCheck },
  sms: { icon: 'message-square', tone: 'green', route: ROUTES.smsCheck },
  password: { icon: 'key', tone: 'purple', route: ROUTES.generator },
};
