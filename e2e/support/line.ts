import type { Page, WebSocketRoute } from '@playwright/test';
import type { Frame } from '../../server/test/socket';

/** What is passed on in place of a frame: none to lose it, two to repeat it. */
type FrameFilter = (frame: Frame) => Frame[];

const passOn: FrameFilter = frame => [frame];

/** A device's connection to the server, with faults to order. The app's own files always load, as a phone has them on board. */
export class Line {
  toApp = passOn;
  toServer = passOn;
  /** How many sockets have become ready. */
  connects = 0;
  private isCut = false;
  private sockets: WebSocketRoute[] = [];

  /** Pass it as a device's `prepare`. */
  attach = async (page: Page): Promise<void> => {
    await page.route(
      url => !url.pathname.startsWith('/app/'),
      route => (this.isCut ? route.abort('internetdisconnected') : route.fallback())
    );
    await page.routeWebSocket(/\/ws/, app => {
      if (this.isCut) return void app.close();
      const server = app.connectToServer();
      this.sockets.push(app, server);
      app.onMessage(text => this.toServer(JSON.parse(String(text))).forEach(frame => server.send(JSON.stringify(frame))));
      server.onMessage(text => {
        const frames = this.toApp(JSON.parse(String(text)));
        this.connects += frames.filter(frame => frame.type === 'ready').length;
        frames.forEach(frame => app.send(JSON.stringify(frame)));
      });
    });
  };

  async cut(): Promise<void> {
    this.isCut = true;
    await Promise.all(this.sockets.splice(0).map(socket => socket.close()));
  }

  /** Ends every fault. */
  mend(): void {
    this.isCut = false;
    this.toApp = this.toServer = passOn;
  }
}
