/** Presses `buttonName` and answers the file picker that it opens with a file of `content`. */
export async function chooseFile(phone, content, buttonName = "Choose a file") {
  const [fileChooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.pressButton(buttonName)]);
  await fileChooser.setFiles({ name: "tree.ged", mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}
