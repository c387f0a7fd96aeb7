const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export function termsPage({ version, body }: { version: number; body: string }): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Service terms</title>
<style>
  body { margin: 0; background: #F7F8FC; color: #111827; font: 16px/1.6 system-ui, sans-serif; }
  main { max-width: 44rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; }
  h1 { margin-bottom: 0; color: #151D4F; }
  p { white-space: pre-wrap; overflow-wrap: anywhere; }
</style>
<main>
  <h1>Service terms</h1>
  <small>Version ${version}</small>
  <p>${escapeHtml(body)}</p>
</main>
</html>`;
}
