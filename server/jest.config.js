module.exports = { displayName: 'server', transform: { '\\.ts$': '@swc/jest' } };
