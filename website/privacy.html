<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Left Leaning Dating</title>
    <meta
      name="description"
      content="What Left Leaning Dating stores, who sees it and how long it is kept."
    />
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/site.css" />
    <script type="module" src="scripts/frame.js"></script>
  </head>
  <body>
    <site-header></site-header>

    <main class="wrap page prose">
      <h1>Privacy</h1>
      <p class="lead">
        Being a member says something about your politics, and often about your orientation. So we
        show little and keep little.
      </p>
      <p class="notice">
        There are no ads and no trackers, we never ask for a phone number, and we don’t sell or rent
        your data.
      </p>
      <h2>Who is responsible</h2>
      <p>
        This service is run by <span data-operator="name">the operator of this server</span>. For
        anything on this page, write to <span data-operator="contact">the operator</span>.
      </p>
      <h2>What we store, and why</h2>
      <dl>
        <dt>Email address</dt>
        <dd>To send you sign-in codes. Those mails say nothing of dating or politics.</dd>
        <dt>Birth date and time zone</dt>
        <dd>To admit adults only, show your age and start your day at your own midnight.</dd>
        <dt>Profile, photos and voice clip</dt>
        <dd>
          To make your card. Photos are re-encoded without metadata, such as the place where they
          were taken, and clips lose their tags. The files that you upload are not kept.
        </dd>
        <dt>Position, if you allow it</dt>
        <dd>
          Only for distances. Your device rounds it to about a kilometre before sending it. Turning
          location off erases it.
        </dd>
        <dt>Filters, likes, passes, matches and blocks</dt>
        <dd>To deal your deck and open your conversations.</dd>
        <dt>Messages</dt>
        <dd>To deliver them. They are stored on our server, and are not end-to-end encrypted.</dd>
        <dt>Reports, ideas and votes</dt>
        <dd>To keep the community safe, and to decide what to build.</dd>
        <dt>Sessions and notification tokens</dt>
        <dd>
          To keep you signed in and tell you when something happens. Notifications hold no names and
          no message text.
        </dd>
      </dl>
      <p>
        We store this data, including what reveals your political views, with the consent that you
        give when you sign up. You withdraw it by deleting your account.
      </p>
      <h2>Who sees what</h2>
      <ul>
        <li>
          <strong>Other members</strong> see your card: name, age, gender, bio, height, state, a
          broad distance, intentions, lifestyle, approved photos and voice clip. People you like see
          your name and photo. They never see your email address, birth date, position or filters. A
          friendship card gives no sign that you also date.
        </li>
        <li>
          <strong>Past matches</strong> keep your conversation. If you change your name after it
          closes, it shows “Past match” in place of your name.
        </li>
        <li><strong>Members of a room</strong> see your name and what you write there.</li>
        <li>
          <strong>Moderators</strong> see only what was reported, with the profile and the messages
          around it, and photos that the automatic check held or that you asked them to look at.
        </li>
        <li>
          <strong>The operator</strong> has access to the server and its backups, and may have to
          disclose data where the law requires it. The operator’s mail server handles your address
          to deliver codes.
        </li>
        <li>
          <strong>Sentry</strong> receives a report when the app crashes, if the operator has turned
          that on. A report holds no message text, email address, position or token.
        </li>
      </ul>
      <p>
        This website sets no cookies. If you sign in here, your browser keeps the session until you
        sign out or close the tab.
      </p>
      <h2>Automatic photo checks</h2>
      <p>
        Software on our own server looks at each photo for explicit content, faces that seem under
        18, QR codes and pictures that moderators removed before. It keeps no face template,
        estimated age or estimated gender: only its reason for holding a photo, and a fingerprint of
        the whole picture that recognises a copy of it. It makes mistakes, so you can ask a person
        to look at a rejected photo.
      </p>
      <h2 id="keeping">How long we keep it</h2>
      <dl>
        <dt>Your account, profile, ideas and votes</dt>
        <dd>Until you delete your account. A session ends after 90 days without use.</dd>
        <dt>Messages that you sent</dt>
        <dd>
          They stay after deletion, shown as from “Deleted user” and tied to no name or address.
        </dd>
        <dt>Evidence in a report</dt>
        <dd>
          Whether it is by you or about you, a report copies the reported profile, photos, voice
          clip and nearby messages. The copy outlasts edits and deletion, and is erased 90 days
          after the case closes. The log of moderators’ decisions stays.
        </dd>
        <dt>Pictures that were removed, and those of a suspended account</dt>
        <dd>
          Their fingerprints stay for as long as the decision stands, so that they are recognised if
          uploaded again. A picture cannot be rebuilt from its fingerprint.
        </dd>
        <dt>Your email address, after deletion</dt>
        <dd>
          Only a keyed hash, a scrambled form that cannot be read back. It stays for 90 days, or
          while a report is open, so that a late report can still end in a ban, and does not stop
          you from signing up again. For a suspended account it stays for as long as the ban does.
        </dd>
        <dt>A sign-up by someone under 18</dt>
        <dd>
          No account and no birth date. A keyed hash of the email address and its expiry stay for
          180 days or until the 18th birthday, whichever is sooner.
        </dd>
        <dt>Backups</dt>
        <dd>Erased data can remain in the operator’s backups until those are replaced.</dd>
      </dl>
      <h2>Your choices</h2>
      <p>
        In the app you can edit or hide your profile, turn off location and notifications, export
        your data and delete your account. You can also
        <a href="delete-account.html">delete it on this website</a>. To correct your birth date,
        object to a use of your data or complain, write to
        <span data-operator="contact">the operator</span>. You may also complain to the data
        protection authority where you live.
      </p>
    </main>
    <site-footer></site-footer>
  </body>
</html>
