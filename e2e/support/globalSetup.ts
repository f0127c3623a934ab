import { PREVIEW_URL, PROJECT_ID } from '../../dev/addresses';
import { assertIndexesDeclared } from '../../dev/stack/indexCheck';

/** Builds the bundle before the first test, whose timeout a cold build would exceed, and returns the teardown. */
export default async function prepareRun() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(html)[1], PREVIEW_URL));
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`Metro responded with status ${bundle.status}: ${body.slice(0, 2000)}`);

  return () => assertIndexesDeclared(PROJECT_ID);
}
