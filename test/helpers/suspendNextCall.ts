interface SuspendedCall<Result> {
  resolve: (result: Result) => void;
}

/** Resolves when `mock` is next called. That call stays in flight until the test settles it. */
export function suspendNextCall<Result, Parameters extends unknown[]>(
  mock: jest.MockInstance<Promise<Result>, Parameters>,
): Promise<SuspendedCall<Result>> {
  return new Promise((onCall) => {
    mock.mockImplementationOnce(() => new Promise((resolve) => onCall({ resolve })));
  });
}
