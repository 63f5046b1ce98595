import {
  checkChromium,
  checkCreateDatabasePrivilege,
  checkNodeVersion,
  checkPostgres,
  checkServerPackages,
} from './prerequisites.js';

checkNodeVersion();
checkServerPackages();
checkChromium();
await checkPostgres();
await checkCreateDatabasePrivilege();
