<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ coupon.store.name }} coupon</title>
    <style>
      body { margin: 0; padding: 12mm; background: #fff; color: #000; font: 12pt/1.4 system-ui, sans-serif; }
      main { max-width: 160mm; margin: 0 auto; padding: 10mm 6mm; border: 0.6mm dashed #000; border-radius: 4mm; text-align: center; overflow-wrap: anywhere; break-inside: avoid; }
      h1 { margin: 4mm 0 8mm; font-size: 22pt; line-height: 1.2; }
      p { margin: 0; }
      svg { display: block; max-width: 100%; height: 22mm; margin: 0 auto; }
      .store { font-size: 14pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
      .code { margin: 2mm 0 8mm; font: 700 16pt ui-monospace, monospace; letter-spacing: 0.1em; }
      .expiry { font-weight: 700; }
      footer { margin-top: 4mm; font-size: 9pt; text-align: center; }
    </style>
  </head>
  <body>
    <main>
      <p class="store">{{ coupon.store.name }}</p>
      <h1>{{ coupon.description }}</h1>
      {% if coupon.barcode %}
      <svg role="img" aria-label="Barcode" width="{{ coupon.barcode.width * 2 }}" viewBox="0 0 {{ coupon.barcode.width }} 1" preserveAspectRatio="none">
        <path d="{{ coupon.barcode.path }}"/>
      </svg>
      <p class="code">{{ coupon.code }}</p>
      {% endif %}
      <p class="expiry">
        {% if coupon.state == "expired" %}Expired
        {% elif last_day %}Valid through {{ last_day.strftime("%B") }} {{ last_day.day }}, {{ last_day.year }}
        {% else %}No expiration date{% endif %}
      </p>
      <p>Show this coupon at the register.</p>
    </main>
    <footer>Printed with Lowtag</footer>
  </body>
</html>
