<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms and values · Left Leaning Dating</title>
    <meta name="description" content="The values and rules of the Left Leaning Dating community." />
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/site.css" />
    <script type="module" src="scripts/frame.js"></script>
  </head>
  <body>
    <site-header></site-header>

    <main class="wrap page prose">
      <h1>Terms and values</h1>
      <p class="lead">
        These terms are between you and
        <span data-operator="name">the operator of this server</span>. You accept them when you sign
        up.
      </p>
      <section class="panel" id="values">
        <h2>Our values</h2>
        <p>
          This is a community for people on the left. There is no quiz, and we don’t all agree. We
          do share this:
        </p>
        <ul>
          <li>
            <strong>Equal dignity.</strong> Nobody is worth less for their race, gender, sexuality,
            disability, faith, class, body or origin.
          </li>
          <li>
            <strong>Consent.</strong> A like is not consent. Anyone can say no at any time, without
            giving a reason.
          </li>
          <li>
            <strong>Solidarity.</strong> We look out for each other, and argue with ideas without
            attacking people.
          </li>
          <li>
            <strong>Honesty.</strong> We come as ourselves, and say goodbye instead of vanishing.
          </li>
        </ul>
      </section>
      <h2>Who can join</h2>
      <p>
        You must be 18 or older, and give your true birth date. Keep one account, for yourself. If
        you were suspended, you may not make another.
      </p>
      <h2>What is not allowed</h2>
      <ul>
        <li>Harassment, threats, hate, or contacting someone who has said no.</li>
        <li>
          Sexual or explicit photos, and anything that sexualises or endangers a child. See our
          <a href="child-safety.html">child safety standards</a>.
        </li>
        <li>Pretending to be someone else, scams, spam, advertising, or asking for money.</li>
        <li>
          Revealing that someone is a member, or sharing their photos, messages or details without
          their permission.
        </li>
        <li>
          Collecting members’ data, automated use, attacks on the service, or anything illegal.
        </li>
      </ul>
      <h2>What you post</h2>
      <p>
        It stays yours. You allow us to store it and show it to other members as the app describes,
        and for nothing else. Post only what you have the right to post. We may build any idea from
        the ideas board, without payment; votes set the order and are not a promise.
      </p>
      <h2>Moderation</h2>
      <p>
        Photos are checked automatically, and moderators handle reports. They can remove content or
        suspend an account, and you are told why. The number of reports alone never suspends anyone.
        If you are suspended you can appeal once, export your data and delete your account. Deleting
        it does not end the ban.
      </p>
      <h2>Your safety</h2>
      <p>
        We don’t verify identities or run background checks, and a declared birth date is not proof
        of age. Meet in a public place, tell a friend where you are, and never send money. In an
        emergency, call your local emergency number.
      </p>
      <h2>Leaving</h2>
      <p>
        You can <a href="delete-account.html">delete your account</a> at any time. Messages that you
        sent stay, under “Deleted user”, and the evidence in a report stays until 90 days after its
        case closes. The <a href="privacy.html#keeping">privacy page</a> lists all that is kept.
      </p>
      <h2>The service</h2>
      <p>
        The service is offered as it is, and may change, pause or end. As far as the law allows, we
        are not liable for what members do. Nothing here limits rights that the law gives you.
        Changes to these terms are published on this page. Questions go to
        <span data-operator="contact">the operator</span>.
      </p>
    </main>
    <site-footer></site-footer>
  </body>
</html>
