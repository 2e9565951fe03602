import escapeHtml from 'escape-html';
import type { Config } from '../config';

type Operator = Config['operator'];

const STYLES = `
  :root { color-scheme: light dark; --page: #F7F8F6; --text: #111412; --link: #984F2F; }
  @media (prefers-color-scheme: dark) { :root { --page: #0C0E0D; --text: #F7F8F6; --link: #E4A17F; } }
  body { max-width: 680px; margin: 0 auto; padding: 8px 20px 48px; font: 17px/1.55 system-ui, sans-serif;
    background: var(--page); color: var(--text); overflow-wrap: break-word; }
  nav { display: flex; gap: 20px; }
  nav a { padding: 12px 0; font-weight: 600; text-decoration: none; }
  nav a:first-child { margin-right: auto; }
  a { color: var(--link); }
  h1 { margin: 24px 0 8px; font-size: 34px; line-height: 1.15; }
  h2 { margin: 32px 0 8px; font-size: 21px; line-height: 1.25; }
  p, ul { margin: 8px 0; }
  ul { padding-left: 22px; }
  li { margin: 6px 0; }`;

function renderPage(title: string, bodyHtml: string, { name, contact }: Operator): string {
  return `<!doctype html>
<html lang="en-AU">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Saltbush</title>
<style>${STYLES}</style>
<nav><a href="/app/">Saltbush</a><a href="/privacy">Privacy</a><a href="/terms">Terms</a></nav>
<main>
<h1>${title}</h1>
<p>“We” means ${name ? `${escapeHtml(name)}, who runs` : 'whoever runs'} this Saltbush service.</p>
${bodyHtml}
${contact ? `<h2>Contact</h2><p>For questions, complaints or a copy of your data: ${escapeHtml(contact)}</p>` : ''}
</main>
</html>`;
}

/** Change this whenever the app or the server collects, publishes or retains something new. */
const PRIVACY_HTML = `
<p>Saltbush has no advertising or analytics, and we don’t sell your data.</p>

<h2>Without an account</h2>
<p>Your trips, waypoints and photos stay on your device, and in its own iCloud or Google backup if you use one.
Saltbush uses your location in the background only while you record.</p>
<p>When you’re online, the app sends us what it needs an answer about: the area you view or download, your search
text, a route’s stops, dates and vehicle, and positions to search near or turn into Saltbush words. These can include where
you are. We don’t log them or keep them with your account. We use your IP address to limit abuse, and keep a hash of
it for up to two hours after a sign-in attempt.</p>

<h2>With an account, we keep</h2>
<ul>
<li>Your email address, to send you sign-in codes.</li>
<li>Your profile: name, home town, vehicle, Home address, trip-planning settings and who you’ve blocked.</li>
<li>Your trips, to back them up and sync them: recorded positions and times, plans, dates, notes, imported lines,
waypoints, photos with their time and position, and any emergency details you enter.</li>
<li>What you contribute: reviews, photos, places, corrections, track reports with their position, and reports of other
people’s posts. We also keep moderators’ decisions about you and your posts.</li>
<li>Your map subscriptions and the store’s reference for each. We never see your payment details.</li>
<li>A privacy zone near each Home you have set, so that old trips don’t reveal it.</li>
</ul>

<h2>What other people see</h2>
<ul>
<li>Contributions are public once a moderator approves them, and can show your name and vehicle. Your email address
is never shown.</li>
<li>A trip is private until you share it. Anyone with the link then sees your name and the trip, including your latest
position while you record, apart from anything inside a privacy zone. Moderators check its photos first.</li>
<li>Planned dates, emergency details, your last position after you stop, and photos with no position are shared only
if you choose. Notes on stops are never shared. You can stop sharing at any time, but viewers may have saved a copy.</li>
</ul>

<h2>Other companies</h2>
<ul>
<li>Our email provider delivers your sign-in codes.</li>
<li>The phone app draws maps with Mapbox, which counts active devices and serves satellite imagery. It receives your
IP address and the imagery you request. Saltbush turns Mapbox’s location telemetry off.</li>
<li>Apple or Google handles a purchase, and confirms it to us.</li>
</ul>

<h2>How long we keep it</h2>
<p>A deleted trip can be restored for 30 days, and is then erased. Earlier versions of things you edit are kept for up
to 180 days, to merge changes between your devices. A review keeps its previous version, so that you can cancel an edit.
Everything else stays until you delete it or your account.</p>

<h2 id="delete-account">Deleting your account</h2>
<p>You don’t need the phone app. Open <a href="/app/account">Account</a> in this browser, sign in, and choose
<strong>Delete account</strong>. Your account, trips, photos and contributions are erased from the service at once,
and from our backups as those are replaced. To keep a trip, export it as GPX first.</p>
<p>Three things remain, with no link to you. Your approved places and corrections stay on the map.
A track keeps the condition and date that your approved report gave it, at the spot you reported, so
that a closed track doesn’t reopen; the report’s note and photo are erased. A hash of each sign-in token stays for up to 180 days, so that your other devices
can be told the account is gone.</p>`;

const TERMS_HTML = `
<p>By using Saltbush you agree to these terms. The <a href="/privacy">privacy policy</a> covers your data.</p>

<h2>Your safety</h2>
<ul>
<li>Any map, route, closure or fuel stop can be wrong or out of date. No report doesn’t mean a road is open. Obey signs
and gates, and check conditions locally.</li>
<li>A track on the map isn’t permission to use it. Permits, and judging what you and your vehicle can do, are up to you.</li>
<li>Saltbush isn’t an emergency service. Nobody watches your shared trip for us, and it raises no alarm if you’re
overdue. Carry a beacon or satellite phone, and call 000 in an emergency.</li>
<li>Don’t handle your device while driving.</li>
</ul>

<h2>What you post</h2>
<p>Your content stays yours. You let us store it, and show what you contribute or share to other travellers, including
in their downloaded maps.</p>
<p>Post only what is true and yours to post. We don’t tolerate abusive, hateful, sexual, unlawful or misleading
content, advertising, or other people’s personal details. Moderators check posts before they appear, and can remove
them or suspend their author. Use the flag on a review or photo to report it or block its author.</p>

<h2>Maps and subscriptions</h2>
<p>Map data belongs to the sources credited under About, and their licences apply. A paid map is for your own use
while you subscribe. Apple or Google handles its payment, renewal, cancellation and refunds.</p>

<h2>Our responsibility</h2>
<p>The service can change or be interrupted. Nothing here limits your rights under the Australian Consumer Law. Beyond
those rights, and as far as the law allows, Saltbush comes as it is, and we aren’t liable for loss from relying on it.</p>
<p>You can <a href="/privacy#delete-account">delete your account</a> at any time.</p>`;

export function renderPrivacyPage(operator: Operator): string {
  return renderPage('Privacy policy', PRIVACY_HTML, operator);
}

export function renderTermsPage(operator: Operator): string {
  return renderPage('Terms of use', TERMS_HTML, operator);
}
