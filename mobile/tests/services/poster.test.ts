import "../support/devices";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pickPoster } from "@/services/poster";
import { formPart } from "@/services/poster-file";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

function pick(asset) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///original", ...asset }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize: ({ width }) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///${width}.${format}`, width, height: 1 }),
      }),
    }),
  });
  return pickPoster();
}

test.each([
  ["a small PNG goes as it is", "image/png", 200_000, 900, 600, "original", "image/png"],
  ["a large photo is shrunk", "image/jpeg", 6e6, 3024, 4032, "1200.jpeg", "image/jpeg"],
  ["a large PNG keeps its clear parts", "image/png", 6e6, 3200, 1600, "1600.webp", "image/webp"],
  ["HEIC becomes JPEG, and no larger", "image/heic", 90_000, 800, 600, "800.jpeg", "image/jpeg"],
  ["a photo of unknown size is shrunk", "image/jpeg", 6e6, 0, 0, "1600.jpeg", "image/jpeg"],
])("%s", async (_, mimeType, fileSize, width, height, sent, type) => {
  const part = await formPart(await pick({ mimeType, fileSize, width, height }));
  expect(part).toEqual({ uri: `file:///${sent}`, name: "poster", type });
});
