// The server of `npm run dev`: the demo, on a database that outlives a reload.
import { startDemo } from './serve';
import { DEMO_CODE, DEMO_EMAILS } from '../demo/cast';

void startDemo(process.env, process.env.DATA_DIR).then(({ url, context }) => {
  console.log(`The server is on ${url}, and the app on ${context.publicUrl()}/app/`);
  console.log(`Sign in as ${Object.values(DEMO_EMAILS).join(', ')} with the code ${DEMO_CODE}.`);
});
