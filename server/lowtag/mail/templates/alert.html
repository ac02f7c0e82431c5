{% extends "base.html" %}
{% macro render_detail(label, value, weight=400) %}
<tr>
  <td class="muted" valign="top" style="padding:6px 16px 6px 0;color:#666666">{{ label }}</td>
  <td class="text" align="right" style="padding:6px 0;color:#2A2A2A;font-weight:{{ weight }};word-break:break-word">{{ value }}</td>
</tr>
{% endmacro %}
{% block preview %}{{ summary }}{% endblock %}
{% block heading %}{{ reason }}{% endblock %}
{% block content %}
{% if image_url %}
<a href="{{ product_url }}" style="display:block;margin:20px 0;padding:16px;border-radius:12px;background:#F5F5F5;text-align:center"><img src="{{ image_url }}" alt="View the product" height="180" style="max-width:100%;height:180px;border:0;object-fit:contain;vertical-align:middle;color:#666666"></a>
{% endif %}
<p style="margin:0 0 8px;font-size:17px;font-weight:600;word-break:break-word">{{ notification.item_title }}</p>
<p style="margin:0 0 16px;line-height:41px">
  <span style="padding-right:6px;font-size:34px;font-weight:800;letter-spacing:-0.5px">{{ format_price(announced_cents) }}</span>
  {% if notification.previous_cents %}
  <span class="muted" style="color:#666666;white-space:nowrap">was <s>{{ format_price(notification.previous_cents) }}</s></span>
  {% endif %}
</p>
<table role="presentation" class="panel" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 24px;border-radius:12px;background:#FFF5E6">
  <tr>
    <td style="padding:10px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:15px;line-height:20px">
        {% for label, value in details %}
        {{ render_detail(label, value, 700 if loop.last else 400) }}
        {% endfor %}
      </table>
    </td>
  </tr>
</table>
{% if is_after_purchase %}
<p style="margin:0 0 24px;font-size:15px">You paid {{ format_price(notification.paid_price_cents) }}. Ask the store you bought from whether it refunds the difference.</p>
{% endif %}
<a href="{{ product_url }}" style="display:block;padding:14px 16px;border-radius:12px;background:#FF9500;color:#1A1A1A;font-size:17px;font-weight:700;text-align:center;text-decoration:none">See this price</a>
<p class="muted" style="margin:16px 0 0;color:#666666;font-size:13px;line-height:18px;text-align:center">Prices can change quickly. This alert stays quiet for 24 hours.</p>
{% endblock %}
{% block footer %}You set a price alert for this product in Lowtag. <a class="muted" href="{{ unsubscribe_url }}" style="color:#666666;white-space:nowrap">Stop all alert emails</a>{% endblock %}
