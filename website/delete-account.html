<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Left Leaning Dating</title>
    <meta name="description" content="Delete your Left Leaning Dating account without the app." />
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/site.css" />
    <script type="module" src="scripts/frame.js"></script>
    <script type="module" src="scripts/deleteAccount.js"></script>
  </head>
  <body>
    <site-header></site-header>

    <main class="wrap page prose">
      <h1>Delete your account</h1>
      <p class="lead">
        Deletion is immediate and cannot be undone. You can do it here, or in the app under
        Settings.
      </p>
      <h2>What is erased</h2>
      <p>
        Your email address, birth date, profile, photos, voice clip, position, filters, likes and
        passes, ideas and votes, sessions and notification tokens. Your matches close.
      </p>
      <h2>What stays</h2>
      <ul>
        <li>Messages that you sent, shown as from “Deleted user”.</li>
        <li>The evidence in a report by or about you, until 90 days after its case closes.</li>
        <li>
          A scrambled form (a keyed hash) of your email address, for 90 days or while a report is
          open, so that a late report can still end in a ban. It does not stop you from signing up
          again. If you are suspended, it stays for as long as the ban does.
        </li>
      </ul>
      <p>
        The <a href="privacy.html#keeping">privacy page</a> has the full list. To keep a copy of
        your data, export it in the app first.
      </p>
      <member-gate purpose="Sign in to delete your account">
        <form class="panel" id="deletion" novalidate hidden>
          <h2>Confirm the deletion</h2>
          <label for="confirm">Type DELETE to confirm</label>
          <input
            id="confirm"
            name="confirm"
            autocomplete="off"
            autocapitalize="characters"
            spellcheck="false"
            aria-describedby="confirm-error"
          />
          <p class="error" id="confirm-error" role="alert"></p>
          <p class="error" data-form-error role="alert"></p>
          <button class="button danger">Delete my account</button>
        </form>
      </member-gate>
      <p class="notice" id="deleted" tabindex="-1" hidden>
        <strong>Your account is deleted.</strong> Thank you for having been here.
      </p>
      <p>
        If you can no longer read mail at your address, write to
        <span data-operator="contact">the operator</span>.
      </p>
    </main>
    <site-footer></site-footer>
  </body>
</html>
