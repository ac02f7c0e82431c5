import asyncio
from email.message import EmailMessage

import aiosmtplib

from dev.smtp_sink import start_smtp_sink


async def send_to_sink(message):
    mailbox = []
    async with await start_smtp_sink(0, mailbox.append) as sink:
        await aiosmtplib.send(message, hostname="127.0.0.1", port=sink.sockets[0].getsockname()[1])
    return mailbox


def test_the_sink_decodes_the_subject_and_the_plain_text_part():
    message = EmailMessage()
    message["From"] = "no-reply@lowtag.example"
    message["To"] = "ann@shopper.example"
    message["Subject"] = "Café grinder"
    message.set_content("Now 20 €", cte="base64")
    message.add_alternative("<p>Now 20 €</p>", subtype="html")

    (mail,) = asyncio.run(send_to_sink(message))

    assert (mail.subject, mail.text.strip()) == ("Café grinder", "Now 20 €")
