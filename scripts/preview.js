#!/usr/bin/env node
const {servePreview} = require('./servePreview');

// One port for every run, since a browser keeps stored data by address.
const port = Number(process.env.PORT ?? 4239);

servePreview(port).then(
  ({address}) => console.log(`Filmmaker Camera Toolkit preview: ${address}`),
  error => {
    console.error(
      `Could not serve on port ${port} (${error.code}). Set PORT to another.`,
    );
    process.exitCode = 1;
  },
);
