<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Child safety · Left Leaning Dating</title>
    <meta name="description" content="Our standards against child sexual abuse and exploitation." />
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/site.css" />
    <script type="module" src="scripts/frame.js"></script>
  </head>
  <body>
    <site-header></site-header>

    <main class="wrap page prose">
      <h1>Child safety standards</h1>
      <p class="lead">
        Left Leaning Dating is for adults only. We forbid child sexual abuse and exploitation in
        every form.
      </p>
      <p class="notice">
        <strong>If a child is in danger now, call your local emergency number.</strong>
      </p>
      <h2>What is forbidden</h2>
      <p>
        Using the service while under 18. Posting, asking for or pointing to child sexual abuse
        material. Sexualising a child in words or pictures, real or invented. Grooming, sextortion,
        trafficking, or seeking contact with a child.
      </p>
      <h2>How we keep children out</h2>
      <ul>
        <li>
          Everyone gives a birth date, which cannot be changed. Someone under 18 gets no account,
          and cannot try again with another date and the same email address.
        </li>
        <li>
          Every photo is checked before others see it. One with a face that seems under 18 waits for
          a moderator.
        </li>
        <li>Conversations and rooms carry text only, so no pictures or files can be sent.</li>
      </ul>
      <p>
        These measures have limits. A declared birth date is not proof of age, and software
        misjudges faces. Your reports matter.
      </p>
      <h2>How to report</h2>
      <p>
        In the app, choose Report on the card, in the conversation or on the room message, then “May
        be under 18”. These reports go to the top of the moderators’ queue, and the person is not
        told who reported them. Without an account, write to
        <span data-operator="contact">the operator</span>. Never send us a copy of abusive material.
      </p>
      <p>
        You can also go straight to the police, to the CyberTipline of the National Center for
        Missing &amp; Exploited Children in the United States, or to Disque 100 in Brazil.
      </p>
      <h2>What we do</h2>
      <p>
        Moderators remove the content and suspend the account. A report keeps its evidence even if
        the account is deleted. The operator reports child sexual abuse material to the competent
        authorities, and follows the child safety laws that apply.
      </p>
      <h2>Child safety contact</h2>
      <p>
        This service is run by <span data-operator="name">the operator of this server</span>. Write
        to <span data-operator="contact">the operator</span>.
      </p>
    </main>
    <site-footer></site-footer>
  </body>
</html>
