// Safari's engine, as Debian's WebKitGTK, driven over WebDriver. Playwright's own WebKit is patched, and lets any page play sound.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { connect } from 'node:net';
import { freePort } from '../../server/test/postgres';
import { eventually } from '../../server/test/wait';

const DRIVER = '/usr/bin/WebKitWebDriver';
const XVFB = '/usr/bin/Xvfb';
const BROWSER = (existsSync(DRIVER) ? readdirSync('/usr/lib') : [])
  .flatMap(folder => ['4.1', '4.0'].map(version => `/usr/lib/${folder}/webkit2gtk-${version}/MiniBrowser`))
  .find(existsSync);

export const HAS_WEBKIT = BROWSER !== undefined && existsSync(XVFB);

const ELEMENT_KEY = 'element-6066-11e4-a52e-4f735466cecf';

/** Runs in the page. The last match that a finger would reach, as the screens behind the front one stay in the page. */
function findReachable(selector: string, pattern: string): Element | undefined {
  const name = new RegExp(pattern);
  return [...document.querySelectorAll(selector)].findLast(element => {
    if (!name.test(element.getAttribute('aria-label') ?? element.textContent!) || element.matches('[aria-disabled=true]')) return false;
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

export class WebKitPage {
  constructor(private readonly sessionUrl: string) {}

  goto(url: string) {
    return post(`${this.sessionUrl}/url`, { url });
  }

  /** A script is no tap: the browser allows nothing more for it. */
  evaluate<Result>(script: (...args: never[]) => Result, ...args: unknown[]): Promise<Result> {
    return post(`${this.sessionUrl}/execute/sync`, { script: `return (${script})(...arguments)`, args });
  }

  text(): Promise<string> {
    return this.evaluate(() => document.body.innerText);
  }

  async tap(name: string | RegExp, selector = '[role=button], button'): Promise<void> {
    await post(`${await this.find(selector, name)}/click`, {});
  }

  async type(label: string, text: string): Promise<void> {
    await post(`${await this.find('input, textarea', label)}/value`, { text });
  }

  /** Waits until the element has stopped moving, too. */
  private async find(selector: string, name: string | RegExp): Promise<string> {
    const pattern = typeof name === 'string' ? `^${name}$` : name.source;
    let lastPlace = '';
    return eventually(async () => {
      const element = await this.evaluate(findReachable, selector, pattern);
      const place = element ? await this.evaluate((found: Element) => JSON.stringify(found.getBoundingClientRect()), element) : '';
      const isStill = place !== '' && place === lastPlace;
      lastPlace = place;
      return isStill ? `${this.sessionUrl}/element/${element![ELEMENT_KEY]}` : undefined;
    }, `"${name}" in WebKit`);
  }
}

async function post(url: string, body: object) {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
  return value;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect').finally(() => socket.destroy());
  return true;
}

/** Gives `use` a fresh browser, whose files go in `home`. Like Safari, it plays sound only after a tap. */
export async function withWebKit(home: string, use: (page: WebKitPage) => Promise<void>): Promise<void> {
  const started: { child: ChildProcess; exit: Promise<unknown> }[] = [];
  function start(program: string, args: string[], env = {}): ChildProcess {
    const child = spawn(program, args, {
      env: { PATH: process.env.PATH, HOME: home, LANG: 'C.UTF-8', ...env },
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    started.push({ child, exit: once(child, 'exit') });
    return child;
  }

  mkdirSync(home, { recursive: true });
  try {
    const [display] = await once(start(XVFB, ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '1280x1024x24']).stdout!, 'data');
    const inspector = await freePort();
    start(BROWSER!, ['--automation', '--autoplay-policy=allow-without-sound'], {
      DISPLAY: `:${String(display).trim()}`,
      WEBKIT_INSPECTOR_SERVER: `127.0.0.1:${inspector}`,
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    });
    await eventually(() => isListening(inspector), 'WebKit');
    const port = await freePort();
    start(DRIVER, ['--host=127.0.0.1', `--port=${port}`, `--target=127.0.0.1:${inspector}`]);
    const { sessionId } = await eventually(() => post(`http://127.0.0.1:${port}/session`, { capabilities: {} }), 'a WebDriver session');
    await use(new WebKitPage(`http://127.0.0.1:${port}/session/${sessionId}`));
  } finally {
    for (const { child, exit } of started.reverse()) {
      child.kill();
      await exit;
    }
  }
}
