// Rebuilds the link and message weights. The same data and lists give the same files.
import { requireDataDirectory } from './detection/dataDirectory.js';
import { trainLinkModel } from './detection/linkTraining.js';
import { trainMessageModel } from './detection/messageTraining.js';

const dataDirectory = requireDataDirectory('train');
console.log(`Link weights: ${trainLinkModel(dataDirectory)} bytes`);
console.log(`Message weights: ${trainMessageModel(dataDirectory)} bytes`);
