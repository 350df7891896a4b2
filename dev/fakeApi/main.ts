import { startFakeApi } from './startFakeApi';

void startFakeApi({
  host: process.env.HOST,
  port: Number(process.env.PORT ?? 8080),
  onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
}).then(({ url }) => console.log(`Wegbuch fake API listening on ${url}`));
