import type { ExpoDevMenuItem } from "expo-dev-client";

function openMenu(items: ExpoDevMenuItem[]): void {
  const dialog = document.createElement("dialog");
  dialog.className = "dev-menu";
  dialog.append("Developer menu");
  dialog.onclick = () => dialog.close();
  dialog.onclose = () => dialog.remove();
  for (const { name, callback } of items) {
    const button = dialog.appendChild(document.createElement("button"));
    button.textContent = name;
    button.onclick = callback;
  }
  document.body.appendChild(dialog).showModal();
}

/** Opens the items on Alt+M, where a phone has the development build's own menu. */
export function registerFakeDevMenuItems(items: ExpoDevMenuItem[]): void {
  window.addEventListener("keydown", ({ altKey, code, repeat }) => {
    if (altKey && code === "KeyM" && !repeat) openMenu(items);
  });
}
