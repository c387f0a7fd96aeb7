import { findProgram } from '../server/src/testing/programs';

const DEBIAN_PACKAGE_OF = {
  chromium: 'chromium',
  pg_ctl: 'postgresql',
  pdftotext: 'poppler-utils',
  git: 'git',
  kamailio: 'kamailio kamailio-utils-modules kamailio-extra-modules',
  rtpengine: 'rtpengine-daemon',
  sipp: 'sip-tester',
};

const missing = Object.entries(DEBIAN_PACKAGE_OF).filter(([program]) => !findProgram(program));
if (missing.length > 0) {
  console.error(`The system tests need: ${missing.map(([program]) => program).join(', ')}.`);
  console.error(`On Debian: apt-get install ${missing.map(([, names]) => names).join(' ')}`);
  process.exit(1);
}
