// Loaded into Expo's development server, which has no option for its address: even with --localhost it serves the source to the whole network.
import { Server } from 'node:http';

const { listen } = Server.prototype;

Server.prototype.listen = function (port, ...rest) {
  return listen.call(this, port, '127.0.0.1', ...rest.filter(argument => typeof argument === 'function'));
};
