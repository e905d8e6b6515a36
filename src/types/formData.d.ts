/** React Native's FormData sends a file when the value describes it by uri. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
