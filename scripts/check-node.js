// Plain JavaScript without dependencies, so that it runs on the old Node that it reports.
const { engines } = require('../package.json');

const requiredMajorVersion = Number(engines.node.replace('>=', ''));

if (parseInt(process.versions.node, 10) < requiredMajorVersion) {
  console.error(
    `This project needs Node ${requiredMajorVersion} or later, but this is Node ${process.versions.node}. ` +
      'Install it (with nvm: `nvm install`), then run `npm ci` again.',
  );
  process.exit(1);
}
