import escapeHtml from "escape-html";

const APP_SCHEME = "coverlight";

// Mail clients ignore style sheets, so every style is inline.
const STYLES = {
  body: "margin:0;padding:32px 16px;background:#F2F2F7;color:#000000;text-align:center;font:16px/1.45 -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Inter,Arial,sans-serif",
  card: "max-width:400px;margin:0 auto;padding:32px 24px;border-radius:24px;background:#FFFFFF",
  brand: "margin:0;color:#0062CC;font-size:18px;font-weight:600",
  title: "margin:12px 0 8px;font-size:26px;line-height:1.2",
  message: "margin:0 0 24px;color:#6E6E73",
  code: "display:inline-block;margin:0 0 24px;padding:8px 16px;border-radius:10px;background:#FFF0A8;color:#000000;font-size:32px;font-weight:700;letter-spacing:4px",
  button:
    "display:block;padding:14px;border-radius:14px;background:#0062CC;color:#FFFFFF;font-weight:600;text-decoration:none",
  footnote: "max-width:400px;margin:20px auto 0;color:#6E6E73;font-size:13px",
};

interface BrandedPage {
  title: string;
  message: string;
  code?: string;
  action: { label: string; url: string };
  footnote: string;
}

export function buildAppLink(screen: string, params: Record<string, string> = {}): string {
  const url = new URL(`${APP_SCHEME}://${screen}`);
  url.search = new URLSearchParams(params).toString();
  return url.href;
}

/** Renders the HTML of a mail, or of the page that its link opens. Every value is escaped. */
export function renderBrandedPage({ title, message, code, action, footnote }: BrandedPage): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
  </head>
  <body style="${STYLES.body}">
    <div style="${STYLES.card}">
      <p style="${STYLES.brand}">Coverlight</p>
      <h1 style="${STYLES.title}">${escapeHtml(title)}</h1>
      <p style="${STYLES.message}">${escapeHtml(message)}</p>
      ${code ? `<p style="${STYLES.code}">${escapeHtml(code)}</p>` : ""}
      <a style="${STYLES.button}" href="${escapeHtml(action.url)}">${escapeHtml(action.label)}</a>
    </div>
    <p style="${STYLES.footnote}">${escapeHtml(footnote)}</p>
  </body>
</html>`;
}
