allowBuilds:
  '@ast-grep/lang-kotlin': true
  '@ast-grep/lang-swift': true
  better-sqlite3: true
  esbuild: true
  exifreader: false
  unrs-resolver: true
nodeLinker: hoisted
patchedDependencies:
  '@rnmapbox/maps': patches/@rnmapbox__maps.patch
  expo-image-picker: patches/expo-image-picker.patch
  expo-location: patches/expo-location.patch
  expo-modules-core: patches/expo-modules-core.patch
  expo-sqlite: patches/expo-sqlite.patch
  expo-task-manager: patches/expo-task-manager.patch
verifyDepsBeforeRun: install
