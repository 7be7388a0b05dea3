// Runs the app's core inside a network namespace, and prints its state as one JSON object a line.
// Each line on standard input is `[linkMethodName, argument]`. The process ends when standard input closes.
import readline from 'node:readline';
import {merge} from 'rxjs';
import {DEFAULT_DISCOVERY_PORT} from 'core/protocol/constants';
import {createNodeUdp} from '../../dev/nodeUdp';
import {createObservedLink} from './observedLink';

const {link, current} = createObservedLink({udp: createNodeUdp({lan: true})});
link.configure({engine: 'modern', listenPort: DEFAULT_DISCOVERY_PORT});
merge(link.discovery$, link.status$, link.endpoint$, link.frames$).subscribe(() => console.log(JSON.stringify(current)));

readline
    .createInterface({input: process.stdin})
    .on('line', (line) => {
        const [methodName, argument] = JSON.parse(line);
        link[methodName](argument);
    })
    .on('close', link.dispose);
