import { BATCH_POINT_COUNT, clearQueue, enqueuePoints, flushQueue, MAX_QUEUED_POINT_COUNT } from "./locationQueue";

const buildPoints = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => ({ lat: 51, lon: 0, at: new Date(index * 1000).toISOString() }));
const listBatches = (uploadPoints) => uploadPoints.mock.calls.map(([points]) => points);

async function drainQueue() {
  const uploadPoints = jest.fn();
  await flushQueue(uploadPoints);
  return listBatches(uploadPoints);
}

beforeEach(clearQueue);

it("uploads points in capture order", async () => {
  const points = buildPoints(3);
  await enqueuePoints([points[2], points[0]]);
  await enqueuePoints([points[1]]);

  expect(await drainQueue()).toEqual([points]);
});

it("splits a long queue into batches", async () => {
  await enqueuePoints(buildPoints(BATCH_POINT_COUNT + 1));

  expect((await drainQueue()).map((batch) => batch.length)).toEqual([BATCH_POINT_COUNT, 1]);
});

it("keeps the points of a failed upload", async () => {
  const points = buildPoints(2);
  await enqueuePoints(points);

  await expect(flushQueue(() => Promise.reject({ code: "network" }))).rejects.toEqual({ code: "network" });

  expect(await drainQueue()).toEqual([points]);
});

it("loses and duplicates nothing when appends and flushes overlap", async () => {
  const points = buildPoints(20);
  const uploadPoints = jest.fn().mockImplementationOnce(() => enqueuePoints(points.slice(10)));
  await enqueuePoints(points.slice(0, 10));

  await Promise.all([flushQueue(uploadPoints), flushQueue(uploadPoints), flushQueue(uploadPoints)]);

  expect(listBatches(uploadPoints).flat()).toEqual(points);
});

it("drops a refused point and uploads the rest", async () => {
  const points = buildPoints(3);
  const uploadPoints = jest
    .fn()
    .mockRejectedValueOnce({ code: "validation_failed", params: { fields: ["points.1.at"] } });
  await enqueuePoints(points);

  await flushQueue(uploadPoints);

  expect(uploadPoints).toHaveBeenLastCalledWith([points[0], points[2]]);
});

it("drops the oldest point of a full queue", async () => {
  const points = buildPoints(MAX_QUEUED_POINT_COUNT + 1);

  await enqueuePoints(points);

  expect((await drainQueue())[0][0]).toEqual(points[1]);
});
