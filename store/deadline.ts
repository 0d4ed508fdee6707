/** Settles as `work` does, or rejects once it has taken `ms`. The work itself goes on. */
export const withDeadline = <Result>(
  work: Promise<Result>,
  ms: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
