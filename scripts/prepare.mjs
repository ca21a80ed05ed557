import { buildWeb, installPackages } from './commands/prepare.mjs';

// While npm installs from a git URL with -g, it hands that flag on, so this copy may have no packages of its own.
delete process.env.npm_config_global;
delete process.env.npm_config_prefix;
installPackages();
buildWeb();
