import { runSearch } from '../src/counterpoint/search/runSearch';

self.onmessage = event => self.postMessage(runSearch(event.data));
