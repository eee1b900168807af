/** Metro's module loader, used to load scenes lazily. */
declare function require<Module>(path: string): Module;
