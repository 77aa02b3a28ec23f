import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { setCredentials } from "@/api/client";
import { exportTickets } from "@/services/export-tickets";
import { festival } from "../support/festival";

jest.mock("@/api/server-url", () => ({ SERVER_URL: "https://tickets.invalid" }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn((_folder, name) => ({ uri: `file:///cache/${name}` })),
    { downloadFileAsync: jest.fn(async (_url, file) => file) }
  ),
}));

test("a phone downloads the export as its user, and shares it only when it is whole", async () => {
  setCredentials({ accessToken: "token" });
  const event = { ...festival(), title: "../Fête: 1/2" };
  jest.mocked(File.downloadFileAsync).mockRejectedValueOnce(new Error("UnableToDownload"));
  await expect(exportTickets(event)).rejects.toThrow("could not be downloaded");
  await exportTickets(event);

  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
    `https://tickets.invalid/api/events/${event.id}/export`,
    expect.anything(),
    { headers: { Authorization: "Bearer token" } }
  );
  expect(jest.mocked(shareAsync).mock.calls).toMatchObject([
    [expect.stringMatching(/cache\/Fête 1 2 [\d-]+ tickets\.csv$/), { mimeType: "text/csv" }],
  ]);
});
