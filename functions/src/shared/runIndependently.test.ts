import { runIndependently } from './runIndependently';

it('runs the tasks after a failed one, then throws', async () => {
  const error = new Error('first task failed');
  const laterTask = jest.fn(async () => {});

  await expect(runIndependently([() => Promise.reject(error), laterTask])).rejects.toMatchObject({
    errors: [error],
  });
  expect(laterTask).toHaveBeenCalled();
});
