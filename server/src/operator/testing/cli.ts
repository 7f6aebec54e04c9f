// The real command line, on a clock that starts far from the midnight when day passes end.
import { systemClock } from '../../shared/clock';

systemClock.now = () => new Date(Date.now() + Number(process.env.CLOCK_OFFSET_MS));
await import('../../cli');
