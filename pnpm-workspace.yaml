packages:
  - apps/*
nodeLinker: hoisted
allowBuilds:
  '@parcel/watcher': false
  esbuild: false
  unrs-resolver: true
