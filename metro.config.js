module.exports = require('./scripts/createMetroConfig').createMetroConfig(__dirname);
