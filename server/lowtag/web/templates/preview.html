<title>{{ preview.title }}</title>
<meta name="description" content="{{ preview.description }}">
<meta property="og:site_name" content="Lowtag">
<meta property="og:type" content="{{ 'product' if url else 'website' }}">
<meta property="og:title" content="{{ preview.title }}">
<meta property="og:description" content="{{ preview.description }}">
{% if url %}
<meta property="og:url" content="{{ url }}">
{% endif %}
{% if image_url %}
<meta property="og:image" content="{{ image_url }}">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
{% if preview.price_cents is not none %}
<meta property="product:price:amount" content="{{ '%d.%02d' % (preview.price_cents // 100, preview.price_cents % 100) }}">
<meta property="product:price:currency" content="USD">
{% endif %}
