let lastJob: Promise<unknown> = Promise.resolve();

/** Runs the app's camera jobs one by one: on Android, closing a session stops every other. */
export const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> => {
  const done = lastJob.then(job);
  lastJob = done.catch(() => {});
  return done;
};

interface Claim {
  open(): void;
  close(): void;
}

const claims: Claim[] = [];

/**
 * The newest claim has the camera until the returned function is called. Screens
 * are separate React roots, so the next feed can mount before the last unmounts.
 */
export const claimCamera = (claim: Claim): (() => void) => {
  claims.at(-1)?.close();
  claims.push(claim);
  claim.open();
  return () => {
    const hadCamera = claims.at(-1) === claim;
    claims.splice(claims.indexOf(claim), 1);
    if (hadCamera) {
      claim.close();
      claims.at(-1)?.open();
    }
  };
};
