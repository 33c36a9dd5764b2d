/**
 * A version 7 UUID, from an instant and 16 random bytes. It starts with the time, so a long history joins the end of
 * the server's index instead of rewriting all of it.
 */
export function timeOrderedId(now, bytes) {
  const random = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  const hex = `${now.toString(16).padStart(12, "0")}7${random.slice(0, 3)}${"89ab"[bytes[15] % 4]}${random.slice(3, 18)}`;
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
